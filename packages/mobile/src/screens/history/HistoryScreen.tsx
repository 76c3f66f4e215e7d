// Past trips, a page at a time.
import Download from 'lucide-react-native/icons/download';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Co2Card } from '../../components/history/Co2Card.tsx';
import { EmptyState } from '../../components/ui/EmptyState.tsx';
import { ErrorState } from '../../components/ui/ErrorState.tsx';
import { ErrorText } from '../../components/ui/ErrorText.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { LoadingState } from '../../components/ui/LoadingState.tsx';
import { Screen } from '../../components/ui/Screen.tsx';
import { TextButton } from '../../components/ui/TextButton.tsx';
import { useEmissionsSummary } from '../../hooks/useEmissionsSummary.ts';
import { useTripHistory } from '../../hooks/useTripHistory.ts';
import { getErrorMessage } from '../../services/api/apiErrors.ts';
import { createStylesHook } from '../../theme/createStylesHook.ts';
import { ExportTripsSheet } from './ExportTripsSheet.tsx';
import { PastTripCard } from './PastTripCard.tsx';

// Both are measured in heights of the list.
const RENDER_WINDOW_SIZE = 9;
const NEXT_PAGE_THRESHOLD = 2;

export function HistoryScreen() {
  const styles = useStyles();
  const history = useTripHistory();
  const emissions = useEmissionsSummary();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const { rides, error } = history;

  const nextPageFooter = (
    <>
      {history.hasNextPageFailed && (
        <ErrorText message={getErrorMessage(error)} />
      )}
      <TextButton
        label="Show earlier trips"
        isBusy={history.isFetching}
        onPress={history.loadNextPage}
      />
    </>
  );

  function renderContent() {
    if (!rides) {
      return error ? (
        <ErrorState
          title="We couldn’t load your trips"
          message={getErrorMessage(error)}
          onRetry={history.refreshHistory}
        />
      ) : (
        <LoadingState label="Loading your trips" />
      );
    }
    if (rides.length === 0) {
      return (
        <EmptyState
          icon={Route}
          title="No trips yet"
          message="After your first ride, you’ll find it here with its receipt."
        />
      );
    }
    return (
      <FlatList
        data={rides}
        keyExtractor={ride => ride.id}
        renderItem={({ item }) => <PastTripCard ride={item} />}
        initialNumToRender={5}
        windowSize={RENDER_WINDOW_SIZE}
        onEndReachedThreshold={NEXT_PAGE_THRESHOLD}
        onEndReached={history.hasNextPageFailed ? null : history.loadNextPage}
        refreshing={history.isRefreshing}
        onRefresh={history.refreshHistory}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Co2Card
            co2AvoidedG={emissions?.co2AvoidedG ?? null}
            scope="in total"
            factors={emissions}
          />
        }
        ListFooterComponent={history.hasNextPage ? nextPageFooter : null}
      />
    );
  }

  return (
    <Screen
      title="History"
      isScrollable={false}
      headerRight={
        Boolean(rides?.length) && (
          <IconButton
            icon={Download}
            label="Export trips"
            onPress={() => setIsExportOpen(true)}
          />
        )
      }
    >
      {renderContent()}
      {isExportOpen && (
        <ExportTripsSheet onClose={() => setIsExportOpen(false)} />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ space }, insets) => ({
  list: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: insets.bottom + space.xl,
  },
}));
