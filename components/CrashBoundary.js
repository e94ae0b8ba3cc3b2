import { Component, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../contexts/SessionContext';
import { t } from '../functions/shared/language.js';
import { memberSource } from '../src/firebase/members';
import { forgetUnwatchedReads } from '../src/storage/liveReads';
import { EmptyState } from './EmptyState';
import { Page } from './Page';
import { colors } from './theme';

/** Draws `Fallback`, one of the three below, in place of children that threw. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasCrashed ? <Fallback retry={() => this.setState({ hasCrashed: false })} /> : children;
  }
}

/** For work that draws nothing. The saved data that it crashed on would otherwise crash it at every start. */
export function QuietCrash() {
  const { uid } = useSession();
  useEffect(() => forgetUnwatchedReads([memberSource(uid)]), [uid]);
  return null;
}

export function CrashedScreen({ retry }) {
  return (
    <Page title={t('kit.crash.screenTitle')}>
      <QuietCrash />
      <EmptyState
        icon="alert-circle-outline"
        message={t('kit.crash.message')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    </Page>
  );
}

export function CrashedApp({ retry }) {
  useEffect(() => forgetUnwatchedReads([]), []);
  return (
    <View style={styles.page}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('kit.crash.appTitle')}
        message={t('kit.crash.message')}
        action={{ label: t('kit.crash.startAgain'), onPress: retry }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
});
