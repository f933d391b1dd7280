import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../components/app/fallback-screens';
import { useNow } from '../../components/ui/use-now';
import { BodyPicker, VoiceScreen } from '../../components/voice/voice-screen';
import { findBodiesByName } from '../../services/body-names';
import { isJustLogged } from '../../services/drain-schedule';
import { goBack, goHome, openBodyPage, openNewBody } from '../../services/navigation';
import { FULL_REFILL_ONLY_TEXT } from '../../services/wording/drain';
import { NO_BODY_REPLY, buildVoiceReplies } from '../../services/wording/voice';
import { useActions, useAppState } from '../../stores/context';
import { getLog } from '../../stores/state';
import type { WaterBody } from '../../types/body';
import { VOICE_ACTIONS, type VoiceAction } from '../../types/voice';

function BodyReply({ action, body }: { action: VoiceAction; body: WaterBody }): ReactNode {
  const { logDrain, selectBody } = useActions();
  const log = useAppState((state) => getLog(state, body.id));
  const now = useNow();

  if (action === 'drain' && !isJustLogged(log.lastDrain, now)) {
    return (
      <VoiceScreen
        action={action}
        reply={`Did you drain and refill ${body.name} today? ${FULL_REFILL_ONLY_TEXT}`}
        button={{
          label: 'Log drain & refill',
          onPress: () => void logDrain(body.id, new Date(), 'voice'),
        }}
        onBack={goBack}
      />
    );
  }

  const openBody = (): void => {
    selectBody(body.id);
    goHome();
    if (action === 'drain') openBodyPage(body.id, 'drain');
  };
  return (
    <VoiceScreen
      action={action}
      reply={buildVoiceReplies(body, log, now)[action]}
      button={{
        label: action === 'drain' ? 'See the first doses' : 'Open the dashboard',
        onPress: openBody,
      }}
      onBack={goBack}
    />
  );
}

function VoiceLink({ action, bodyName }: { action: VoiceAction; bodyName: string }): ReactNode {
  const bodies = useAppState((state) => state.bodies);
  const [pickedBodyId, setPickedBodyId] = useState<string | null>(null);
  if (bodies.length === 0) {
    return (
      <VoiceScreen
        action={action}
        reply={NO_BODY_REPLY}
        button={{ label: 'Add water body', onPress: openNewBody }}
        onBack={goBack}
      />
    );
  }

  const matches = findBodiesByName(bodies, bodyName);
  const body = matches.length === 1 ? matches[0] : bodies.find(({ id }) => id === pickedBodyId);
  if (body) return <BodyReply action={action} body={body} />;
  return (
    <VoiceScreen
      action={action}
      reply={
        matches.length > 0
          ? 'Which one do you mean?'
          : 'No water body has that name. Which one do you mean?'
      }
      onBack={goBack}
    >
      <BodyPicker bodies={matches.length > 0 ? matches : bodies} onPick={setPickedBodyId} />
    </VoiceScreen>
  );
}

export default function VoiceRoute(): ReactNode {
  const params = useLocalSearchParams();
  const action = VOICE_ACTIONS.find((candidate) => candidate === params.action);
  const bodyName = String(params.body ?? '');
  if (!action) return <NotFoundScreen subject="page" onGoHome={goHome} />;
  return <VoiceLink key={`${action} ${bodyName}`} action={action} bodyName={bodyName} />;
}
