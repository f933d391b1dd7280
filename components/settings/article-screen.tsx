import type { ReactNode } from 'react';
import type { Article } from '../../services/wording/articles';
import { Card } from '../ui/layout';
import { Screen, ScreenHeader } from '../ui/screen';
import { Heading, Text } from '../ui/text';

export function ArticleScreen({
  article,
  onBack,
}: {
  article: Article;
  onBack(): void;
}): ReactNode {
  return (
    <Screen header={<ScreenHeader title={article.title} onBack={onBack} />}>
      {article.sections.map(({ heading, text }) => (
        <Card key={heading} gap="xs">
          <Heading>{heading}</Heading>
          <Text color="muted">{text}</Text>
        </Card>
      ))}
    </Screen>
  );
}
