import { startPreview } from '../../../dev/preview';

export default async function setUpPreview() {
  const { url, server } = await startPreview();
  process.env.PREVIEW_URL = url;
  return () => void server.close();
}
