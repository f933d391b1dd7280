import type { ReactNode } from 'react';
import { ArticleScreen } from '../components/settings/article-screen';
import { goBack } from '../services/navigation';
import { PRIVACY_ARTICLE } from '../services/wording/articles';

export default function PrivacyRoute(): ReactNode {
  return <ArticleScreen article={PRIVACY_ARTICLE} onBack={goBack} />;
}
