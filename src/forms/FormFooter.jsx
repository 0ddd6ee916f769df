import {Footer, FooterButton} from '../components/Footer';

export function FormFooter({form, submitLabel = 'Save', onCancel}) {
  return (
    <Footer>
      <FooterButton label="Cancel" onPress={() => onCancel()} />
      <FooterButton
        isPrimary
        label={submitLabel}
        disabled={form.hasVisibleError}
        onPress={form.submitForm}
      />
    </Footer>
  );
}
