import { t } from '@muster/domain/words';
import { StyleSheet } from 'react-native';
import { useAppSettings } from '../../hooks/useAppSettings';
import { linkProps } from '../../services/device/linkProps';
import { radius, sizes, space } from '../../theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

/** The operator's privacy policy, if they have named one. */
export default function PrivacyLink() {
  const { privacyUrl } = useAppSettings();
  if (!privacyUrl) return null;
  return (
    <Touchable
      role="link"
      label={t('Privacy policy')}
      style={styles.link}
      {...linkProps(privacyUrl)}
    >
      <Text variant="label" color="brand">
        {t('Privacy policy')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'center',
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
});
