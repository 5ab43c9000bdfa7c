import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles, radius, space, useTheme } from '../../theme';
import BrandMark from '../common/BrandMark';
import Card from '../common/Card';
import LanguagePicker from '../common/LanguagePicker';
import Page from '../common/Page';
import Text from '../common/Text';

/** The frame of the screens that come before the tabs. */
export default function WelcomeFrame({ title, subtitle, footer, children }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <LinearGradient colors={[colors.welcome, colors.page]} style={styles.fill}>
      <View style={[styles.disc, styles.upperDisc]} />
      <View style={[styles.disc, styles.lowerDisc]} />
      <SafeAreaView role="main" style={styles.fill}>
        <Page style={styles.page}>
          <View style={styles.heading}>
            <BrandMark />
            <Text role="heading" aria-level={1} variant="display" centered style={styles.title}>
              {title}
            </Text>
            <Text color="muted" centered>
              {subtitle}
            </Text>
          </View>
          <Card padded style={styles.card}>
            {children}
          </Card>
          {footer}
          <LanguagePicker asButton />
        </Page>
      </SafeAreaView>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ tones, shadows }) => ({
  fill: { flex: 1, overflow: 'hidden' },
  disc: {
    position: 'absolute',
    borderRadius: radius.round,
    backgroundColor: tones.brand.ink,
    opacity: 0.1,
  },
  upperDisc: { width: 340, height: 340, top: -136, right: -138 },
  lowerDisc: { width: 260, height: 260, bottom: -62, left: -130 },
  page: { maxWidth: 440, justifyContent: 'center', padding: 20, paddingBottom: 120 },
  heading: { alignItems: 'center', paddingBottom: space.md },
  title: { marginTop: space.md, marginBottom: space.xs },
  card: { padding: 20, borderRadius: radius.sheet, ...shadows.high },
}));
