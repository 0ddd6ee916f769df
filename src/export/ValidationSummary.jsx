import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {summarizeIssues, validateEntry} from '../chapters/issues';
import {AppIcon} from '../components/AppIcon';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {ListRow, PressableListRow} from '../components/ListRow';
import {spacing} from '../theme';
import {groupIssues} from './groupIssues';

export function ValidationSummary({entry, onOpenChapters}) {
  const issues = validateEntry(entry);
  if (issues.length === 0) {
    return (
      <Card>
        <ListRow {...summarizeIssues(issues)} />
      </Card>
    );
  }
  return (
    <Card>
      <PressableListRow
        {...summarizeIssues(issues)}
        subtitle="Review in Chapters"
        trailing={<AppIcon name="chevron-right" />}
        onPress={onOpenChapters}
      />
      <Divider />
      <View style={styles.groups}>
        {groupIssues(issues, entry.chapters).map(
          ({code, severity, description, detail}) => (
            <View key={code}>
              <AppText variant="label" color={severity}>
                {description}
              </AppText>
              {detail ? (
                <AppText variant="caption" color="onSurfaceVariant">
                  {detail}
                </AppText>
              ) : null}
            </View>
          ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  groups: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
