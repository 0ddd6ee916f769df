import {Component} from 'react';
import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {SafeAreaView} from 'react-native-safe-area-context';
import {AppButton} from './AppButton';
import {EmptyState} from './EmptyState';

function ErrorScreen({onReset}) {
  const {colors} = useTheme();
  return (
    <SafeAreaView style={[styles.screen, {backgroundColor: colors.background}]}>
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        text="Everything you saved is still on this phone.">
        <AppButton
          mode="contained"
          label="Back to Projects"
          onPress={onReset}
        />
      </EmptyState>
    </SafeAreaView>
  );
}

/** Catches render errors. A reset remounts the navigator at its initial route. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <ErrorScreen onReset={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
