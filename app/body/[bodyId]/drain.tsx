import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/app/fallback-screens';
import { DrainScreen } from '../../../components/drain/drain-screen';
import { useNow } from '../../../components/ui/use-now';
import { goBack, goHome } from '../../../services/navigation';
import { useActions, useBody, useServices } from '../../../stores/context';
import { useDrainStatus } from '../../../stores/use-drain-status';
import type { WaterBody } from '../../../types/body';
import type { BodyLog } from '../../../types/records';

function Drain({ body, log }: { body: WaterBody; log: BodyLog }): ReactNode {
  const actions = useActions();
  const { locale } = useServices();
  const now = useNow();
  return (
    <DrainScreen
      body={body}
      lastDrain={log.lastDrain}
      locale={locale}
      now={now}
      {...useDrainStatus(body, log, now)}
      onLog={(at) => void actions.logDrain(body.id, at, 'app')}
      onUndo={actions.undoDrain}
      onTick={(order, portionsDone) => void actions.tickFirstFill(body.id, order, portionsDone)}
      onChangeProduct={(choice) => actions.changeFirstFillProduct(body.id, choice)}
      onBack={goBack}
    />
  );
}

export default function DrainRoute(): ReactNode {
  const [body, log] = useBody(useLocalSearchParams<{ bodyId: string }>().bodyId);
  return body ? (
    <Drain body={body} log={log} />
  ) : (
    <NotFoundScreen subject="water body" onGoHome={goHome} />
  );
}
