import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAwaited } from '../contexts/AwaitedReadsContext';
import { useIsOffline } from '../contexts/ConnectionContext';
import { t } from '../functions/shared/language.js';
import { useLive } from '../src/hooks/useLive';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { CopyAge } from './OfflineBanner';
import { Page } from './Page';
import { colors, space } from './theme';

/**
 * The states of a live read: loading, offline with no copy, failed and gone. With data it calls `children(data)`.
 * `missing` replaces the words for a record that is gone, as an EmptyState's props.
 */
export function Loaded({ live, missing, children }) {
  useAwaited(live);
  const isOffline = useIsOffline();
  const retry = { label: t('common.tryAgain'), onPress: live.retry };

  if (live.data === null) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('kit.reading.gone')}
        message={t('kit.reading.goneHint')}
        {...missing}
      />
    );
  }
  if (live.data !== undefined) {
    return (
      <>
        <CopyAge live={live} />
        {live.error && <Notice icon="alert-circle-outline" message={t('kit.reading.notRefreshed')} action={retry} />}
        {children(live.data)}
      </>
    );
  }
  if (live.error) return <EmptyState icon="alert-circle-outline" title={t('kit.reading.notLoaded')} action={retry} />;
  if (isOffline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('kit.reading.notSaved')}
        message={t('kit.reading.notSavedHint')}
      />
    );
  return <Spinner />;
}

/** For a screen whose whole `Page` depends on the data: shows the other states in a page titled `title`. */
export function LoadedPage({ title, live, missing, children }) {
  useAwaited(live);
  if (live.data) return children(live.data);
  return (
    <Page title={title}>
      <Loaded live={live} missing={missing} />
    </Page>
  );
}

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label={t('kit.reading.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

/** Calls `children(record)` with the record as first read, so that nothing which happens to it takes the typing away. */
export function FirstRead({ title, source, children }) {
  const [record, setRecord] = useState(null);
  const live = useLive(!record && source);
  if (live.data && !record) setRecord(live.data);
  return (
    <LoadedPage title={title} live={record ? { data: record } : live}>
      {children}
    </LoadedPage>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.lg },
});
