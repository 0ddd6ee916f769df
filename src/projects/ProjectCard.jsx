import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple, useTheme} from 'react-native-paper';
import {isError} from '../chapters/validateChapters';
import {validateEntry} from '../chapters/issues';
import {AppIcon} from '../components/AppIcon';
import {AppText, ControlText} from '../components/AppText';
import {Card} from '../components/Card';
import {formatCount} from '../text/formatCount';
import {CORNER_RADIUS, spacing} from '../theme';
import {useProjectActions} from './useProjectActions';

const DELETE_ACTIONS = [{name: 'longpress', label: 'Delete'}];

function IconLabel({icon, text, color = 'onSurfaceVariant', style}) {
  return (
    <View style={[styles.iconLabel, style]}>
      <AppIcon name={icon} color={color} size={16} />
      <ControlText variant="caption" color={color} style={styles.shrink}>
        {text}
      </ControlText>
    </View>
  );
}

export const ProjectCard = memo(function ProjectCardContent({entry}) {
  const {project, chapters} = entry;
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {confirmDeletion} = useProjectActions(project);
  const errorCount = validateEntry(entry).filter(isError).length;
  const errorText = errorCount > 0 && formatCount(errorCount, 'error');
  const chapterText = formatCount(chapters.length, 'chapter');
  const audioText = project.audioName ?? 'No audio';
  const labels = [
    project.title,
    project.showName,
    chapterText,
    audioText,
    errorText,
  ];

  return (
    <Card>
      <TouchableRipple
        role="button"
        accessibilityLabel={labels.filter(Boolean).join(', ')}
        accessibilityActions={DELETE_ACTIONS}
        onAccessibilityAction={confirmDeletion}
        onLongPress={confirmDeletion}
        onPress={() =>
          navigation.navigate('ProjectDetail', {projectId: project.id})
        }>
        <View style={styles.content}>
          <View style={styles.row}>
            <View style={styles.titles}>
              <AppText variant="heading" numberOfLines={2}>
                {project.title}
              </AppText>
              {project.showName ? (
                <AppText
                  variant="caption"
                  color="onSurfaceVariant"
                  numberOfLines={1}>
                  {project.showName}
                </AppText>
              ) : null}
            </View>
            {errorText && (
              <IconLabel
                icon="alert-circle"
                color="error"
                text={errorText}
                style={[styles.badge, {backgroundColor: colors.errorContainer}]}
              />
            )}
          </View>
          <View style={styles.row}>
            <IconLabel icon="bookmark-outline" text={chapterText} />
            <IconLabel
              icon={project.audioUri ? 'waveform' : 'volume-off'}
              text={audioText}
              style={styles.shrink}
            />
          </View>
        </View>
      </TouchableRipple>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: {gap: spacing.md, padding: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  titles: {flex: 1, gap: 2},
  iconLabel: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  shrink: {flexShrink: 1},
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: CORNER_RADIUS,
  },
});
