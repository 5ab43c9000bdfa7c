import Banner from '../Banner';
import Button from '../Button';

export default function SubmitButton({ form, ...props }) {
  return (
    <>
      <Banner message={form.failure} />
      <Button isBusy={form.isSubmitting} onPress={form.submit} {...props} />
    </>
  );
}
