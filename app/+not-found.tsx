import type { ReactNode } from 'react';
import { NotFoundScreen } from '../components/app/fallback-screens';
import { goHome } from '../services/navigation';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen subject="page" onGoHome={goHome} />;
}
