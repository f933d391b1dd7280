import type { ReactNode } from 'react';
import { ArticleScreen } from '../components/settings/article-screen';
import { goBack } from '../services/navigation';
import { SAFETY_ARTICLE } from '../services/wording/articles';

export default function SafetyRoute(): ReactNode {
  return <ArticleScreen article={SAFETY_ARTICLE} onBack={goBack} />;
}
