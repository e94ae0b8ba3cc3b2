import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../contexts/ConnectionContext';
import { t } from '../functions/shared/language.js';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';
import { space } from './theme';

function withHeadings(records, groupOf) {
  return records.flatMap((record, place) => {
    const heading = groupOf(record);
    const startsGroup = place === 0 || heading !== groupOf(records[place - 1]);
    return startsGroup ? [{ id: `before ${record.id}`, groupHeading: heading }, record] : [record];
  });
}

/** A row can report its size just after the list has shrunk past it. FlashList then throws, though nothing is wrong. */
export function ListCell({ onLayout, ...cell }) {
  function reportSize(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (!/not enough layouts/.test(error.message)) throw error;
    }
  }
  return <View {...cell} onLayout={reportSize} />;
}

export function MoreRows({ live }) {
  if (useIsOffline())
    return (
      <Text variant="hint" centered>
        {t('kit.reading.connectForMore')}
      </Text>
    );
  return (
    <Button
      variant="link"
      label={t('kit.reading.showMore')}
      onPress={live.loadMore}
      isBusy={!live.isLive && !live.error}
    />
  );
}

/**
 * A long list with every state of its live read, paged if that is. Its page needs `scrolls={false}`.
 * `arrange(records)` filters or sorts, `groupOf(record)` names its heading, and `empty` is an EmptyState's props.
 * It returns to the top when `scrollKey` changes.
 */
export function LiveList({ live, renderRow, empty, header, groupOf, scrollKey, arrange = (records) => records }) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToTop({ animated: false });
  }, [scrollKey]);

  return (
    <Loaded live={live}>
      {(records) => (
        <FlashList
          ref={list}
          data={groupOf ? withHeadings(arrange(records), groupOf) : arrange(records)}
          keyExtractor={({ id }) => id}
          getItemType={({ groupHeading }) => (groupHeading ? 'heading' : 'row')}
          renderItem={({ item }) => (
            <View style={styles.item}>
              {item.groupHeading ? <SectionTitle title={item.groupHeading} /> : renderRow(item)}
            </View>
          )}
          CellRendererComponent={ListCell}
          ListHeaderComponent={header ? <View style={styles.item}>{header}</View> : null}
          ListEmptyComponent={live.hasMore ? null : <EmptyState {...empty} />}
          ListFooterComponent={live.hasMore ? <MoreRows live={live} /> : null}
          onEndReached={live.loadMore}
          // A new first row must come into view, not slide in above it.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.list}
          tabIndex={0}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: space.sm },
  item: { gap: space.sm, paddingBottom: space.sm },
});
