import { initialsOf, nameOf } from '@muster/domain/directory/names';
import { StyleSheet, View } from 'react-native';
import { radius, toneFor, useTheme } from '../../theme';
import AvatarPhoto from '../media/AvatarPhoto';
import Text from './Text';

const VARIANT_BY_SIZE = { 26: 'tiny', 30: 'tiny', 40: 'small', 52: 'heading', 80: 'display' };

export default function Avatar({ member, size = 40 }) {
  const { tones } = useTheme();
  const backgroundColor = tones[member?.active ? toneFor(member.id) : 'slate'].solid;

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={VARIANT_BY_SIZE[size]}
        weight="semibold"
        color="onSolid"
        allowFontScaling={false}
      >
        {initialsOf(nameOf(member))}
      </Text>
      {Boolean(member?.active && member.avatarUrl) && <AvatarPhoto url={member.avatarUrl} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
