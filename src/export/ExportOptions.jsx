import {StyleSheet, View} from 'react-native';
import {Divider, Switch} from 'react-native-paper';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {PressableListRow} from '../components/ListRow';
import {SegmentedControl} from '../components/SegmentedControl';
import {spacing} from '../theme';

const FORMAT_OPTIONS = [
  {value: 'txt', label: 'TXT'},
  {value: 'json', label: 'JSON'},
];

// The whole row is the touch target, so the switch only displays the value.
function SwitchRow({title, value, onChange}) {
  return (
    <PressableListRow
      role="switch"
      isChecked={value}
      title={title}
      trailing={
        <View aria-hidden style={styles.switch}>
          <Switch value={value} />
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

export function ExportOptions({settings, onChange}) {
  return (
    <>
      <SegmentedControl
        options={FORMAT_OPTIONS}
        value={settings.format}
        onChange={format => onChange({format})}
      />
      <Card>
        <SwitchRow
          title="Include metadata header"
          value={settings.includeHeader}
          onChange={includeHeader => onChange({includeHeader})}
        />
        <Divider />
        {settings.format === 'txt' ? (
          <SwitchRow
            title="Include notes"
            value={settings.includeNotes}
            onChange={includeNotes => onChange({includeNotes})}
          />
        ) : (
          <AppText color="onSurfaceVariant" style={styles.notice}>
            JSON always includes notes
          </AppText>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  switch: {pointerEvents: 'none'},
  notice: {padding: spacing.lg},
});
