import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from './EmptyState';
import { colors } from './theme';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="alert-circle-outline"
          title="Kulis ran into a problem"
          message="Everything you saved is safe. If it happens again, tell the agency."
          action={{ label: 'Start again', onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.canvas },
});
