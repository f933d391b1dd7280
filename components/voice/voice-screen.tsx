import type { PropsWithChildren, ReactNode } from 'react';
import { summarizeBody } from '../../services/wording/body';
import type { WaterBody } from '../../types/body';
import type { VoiceAction } from '../../types/voice';
import { Button } from '../ui/button';
import { Card } from '../ui/layout';
import { ListCard, ListRow } from '../ui/list';
import { Screen, ScreenHeader } from '../ui/screen';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

const TITLES: Record<VoiceAction, string> = {
  balance: 'Is it balanced?',
  needs: 'What does it need?',
  drain: 'Log a drain',
};

interface Props extends PropsWithChildren {
  action: VoiceAction;
  reply: string;
  button?: { label: string; onPress(): void };
  onBack(): void;
}

export function VoiceScreen({ action, reply, button, onBack, children }: Props): ReactNode {
  useAnnouncement(reply);
  return (
    <Screen
      header={<ScreenHeader title={TITLES[action]} onBack={onBack} />}
      footer={button && <Button {...button} />}
    >
      <Card tone="brand">
        {reply.split('\n').map((paragraph, index) => (
          <Text key={index} variant="lead">
            {paragraph}
          </Text>
        ))}
      </Card>
      {children}
    </Screen>
  );
}

export function BodyPicker({
  bodies,
  onPick,
}: {
  bodies: WaterBody[];
  onPick(bodyId: string): void;
}): ReactNode {
  return (
    <ListCard>
      {bodies.map((body) => (
        <ListRow
          key={body.id}
          title={body.name}
          detail={summarizeBody(body)}
          onPress={() => onPick(body.id)}
        />
      ))}
    </ListCard>
  );
}
