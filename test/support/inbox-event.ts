/**
 * The file that `VoiceFiles.writeDrainEvent` writes: an uppercase UUID, a UTC time without
 * fractional seconds, and JSONEncoder's unspecified key order.
 */
export function createInboxFile(bodyId, at, id = 'E621E1F8-C36C-495A-93FC-0C247A3E6E5F') {
  return {
    path: `voice/inbox/${id}.json`,
    text: `{"bodyId":"${bodyId}","at":"${at}","version":1,"id":"${id}"}`,
  };
}
