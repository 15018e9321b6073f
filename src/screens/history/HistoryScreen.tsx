import { SectionList, StyleSheet, View } from "react-native";

import { ErrorNotice } from "../../components/common/ErrorNotice";
import { ErrorState } from "../../components/common/ErrorState";
import { ScreenFrame } from "../../components/common/ScreenFrame";
import { ScreenTitle } from "../../components/common/ScreenTitle";
import { ThemedRefreshControl } from "../../components/common/ThemedRefreshControl";
import { EmptyHistory } from "../../components/history/EmptyHistory";
import { MonthHeader } from "../../components/history/MonthHeader";
import { TripCard } from "../../components/history/TripCard";
import { TripListSkeleton } from "../../components/history/TripListSkeleton";
import { useTripList } from "../../hooks/history/useTripList";
import { spacing } from "../../theme/metrics";

export function HistoryScreen() {
  const {
    sections,
    isLoading,
    error,
    isRefreshing,
    refreshTrips,
    hasMore,
    loadMore,
    loadMoreError,
  } = useTripList();
  const incompleteMonth = hasMore ? sections.at(-1)?.key : undefined;

  function renderPlaceholder() {
    if (isLoading) return <TripListSkeleton cardCount={5} label="Loading your trips" />;
    if (error)
      return <ErrorState title="Can’t load your trips" error={error} onRetry={refreshTrips} />;
    return <EmptyHistory />;
  }

  function renderFooter() {
    if (loadMoreError)
      return (
        <ErrorNotice title="Can’t load older trips" error={loadMoreError} onRetry={loadMore} />
      );
    return hasMore ? <TripListSkeleton cardCount={1} label="Loading older trips" /> : null;
  }

  return (
    <ScreenFrame>
      <SectionList
        aria-label="Past trips"
        sections={sections}
        keyExtractor={({ trip }) => trip.id}
        renderItem={({ item }) => <TripCard pastTrip={item} />}
        renderSectionHeader={({ section }) => (
          <MonthHeader section={section} isComplete={section.key !== incompleteMonth} />
        )}
        stickySectionHeadersEnabled
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title="History" />
            {sections.length > 0 && (
              <ErrorNotice title="Showing saved trips" error={error} onRetry={refreshTrips} />
            )}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={renderFooter()}
        // The error notice changes the list's height, which would trigger the request again.
        onEndReached={loadMoreError ? undefined : loadMore}
        refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={refreshTrips} />}
        contentContainerStyle={styles.content}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm, gap: spacing.lg },
});
