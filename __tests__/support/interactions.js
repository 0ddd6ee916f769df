import {act, fireEvent, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

/** Runs `runAction` and flushes the promises and renders that follow from it. */
export function runAndFlush(runAction) {
  return act(async () => {
    runAction();
  });
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function emitEvent(element, eventName, ...args) {
  return runAndFlush(() => fireEvent(element, eventName, ...args));
}

export function getButton(name) {
  return screen.getByRole('button', {name});
}

export function pressButton(name) {
  return emitEvent(getButton(name), 'press');
}

export function pressRadio(name) {
  return emitEvent(screen.getByRole('radio', {name}), 'press');
}

export function pressSwitch(name) {
  return emitEvent(screen.getByRole('switch', {name}), 'press');
}

export function pressHardwareBack() {
  return runAndFlush(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export function enterText(label, text) {
  return emitEvent(getField(label), 'changeText', text);
}

export function performAccessibilityAction(element, actionName) {
  return emitEvent(element, 'accessibilityAction', {nativeEvent: {actionName}});
}

export async function goToTime(time) {
  await pressButton('Go to time');
  await enterText('Time', time);
  await pressButton('Go');
}

export function getClock() {
  return screen.getByTestId('position', {includeHiddenElements: true});
}

export function getPreviewText() {
  return screen
    .getAllByTestId('export-preview')
    .map(block => block.props.children)
    .join('\n');
}

export function getButtonLabels(name) {
  return screen
    .getAllByRole('button', {name})
    .map(button => button.props.accessibilityLabel);
}
