import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Divider, TouchableRipple} from 'react-native-paper';
import {AppIcon} from '../components/AppIcon';
import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {ListRow, PressableListRow} from '../components/ListRow';
import {spacing, TOUCH_TARGET_SIZE} from '../theme';
import {
  describeIssue,
  mapChapterTitles,
  SEVERITY_ICONS,
  summarizeIssues,
} from './issues';

function IssueRow({issue, chapterTitle, onOpenChapter}) {
  const {chapterId, severity} = issue;
  const description = describeIssue(issue);
  const content = (
    <View style={styles.issue}>
      <AppIcon name={SEVERITY_ICONS[severity]} color={severity} size={18} />
      <View style={styles.issueText}>
        {chapterTitle && (
          <AppText variant="label" numberOfLines={1}>
            {chapterTitle}
          </AppText>
        )}
        <AppText variant="caption" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
    </View>
  );
  return chapterId === null ? (
    content
  ) : (
    <TouchableRipple
      role="button"
      accessibilityLabel={`${chapterTitle}. ${description}`}
      onPress={() => onOpenChapter(chapterId)}>
      {content}
    </TouchableRipple>
  );
}

export function ValidationPanel({issues, chapters, onOpenChapter}) {
  const [isExpanded, setIsExpanded] = useState(true);
  const titlesById = mapChapterTitles(chapters);
  const summary = summarizeIssues(issues);

  if (issues.length === 0) {
    return (
      <Card style={styles.panel}>
        <ListRow {...summary} />
      </Card>
    );
  }
  return (
    <Card style={styles.panel}>
      <PressableListRow
        {...summary}
        trailing={<AppIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <Divider />
          <FlatList
            data={issues}
            keyExtractor={issue => `${issue.code}:${issue.chapterId}`}
            renderItem={({item}) => (
              <IssueRow
                issue={item}
                chapterTitle={titlesById.get(item.chapterId)}
                onOpenChapter={onOpenChapter}
              />
            )}
            windowSize={5}
            persistentScrollbar
            style={styles.list}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {margin: spacing.md},
  // Half of a third row shows that the list scrolls.
  list: {maxHeight: TOUCH_TARGET_SIZE * 2.5},
  issue: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg + 2,
    paddingVertical: spacing.xs,
  },
  issueText: {flex: 1},
});
