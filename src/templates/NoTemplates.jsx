import {AppButton} from '../components/AppButton';
import {EmptyState} from '../components/EmptyState';

export function NoTemplates({onCreate}) {
  return (
    <EmptyState
      icon="text-box-multiple-outline"
      title="No templates"
      text="A template holds the chapters that every episode has, such as intro, sponsor and outro.">
      <AppButton
        mode="contained"
        icon="plus"
        label="New template"
        onPress={onCreate}
      />
    </EmptyState>
  );
}
