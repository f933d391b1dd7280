import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/app/fallback-screens';
import { HistoryScreen } from '../../../components/history/history-screen';
import { isSaved } from '../../../services/body-log';
import { goBack, goHome, openTest } from '../../../services/navigation';
import { useActions, useBody } from '../../../stores/context';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 50;

export default function HistoryRoute(): ReactNode {
  const { bodyId } = useLocalSearchParams<{ bodyId: string }>();
  const [body, log] = useBody(bodyId);
  const { loadSavedTests, deleteTest } = useActions();
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  const savedTests = log.tests.filter(isSaved);
  // One test beyond `rowCount` is loaded, to know whether there is another page.
  const hasMore = savedTests.length > rowCount;
  useEffect(() => {
    if (!hasMore) void loadSavedTests(bodyId, rowCount + 1);
  }, [bodyId, rowCount, hasMore, loadSavedTests]);

  if (!body) return <NotFoundScreen subject="water body" onGoHome={goHome} />;
  return (
    <HistoryScreen
      bodyName={body.name}
      tests={savedTests.slice(0, rowCount)}
      hasMore={hasMore}
      onLoadMore={() => setRowCount(rowCount + PAGE_SIZE)}
      onOpen={openTest}
      onDelete={deleteTest}
      onBack={goBack}
    />
  );
}
