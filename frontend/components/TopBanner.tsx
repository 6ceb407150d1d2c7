// Drops a short notice over the top of any screen, and takes it away after a few seconds.
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../hooks/useTheme';
import { hideBanner, useBannerStore } from '../stores/bannerStore';
import { Appear } from './Appear';
import { IconTile } from './IconTile';
import { Text } from './Text';

const SHOWN_MS = 6000;
const ICONS = { primary: 'information-circle', success: 'checkmark-circle', danger: 'alert-circle' } as const;

export function TopBanner() {
  const { space } = useTheme();
  const styles = useStyles();
  const banner = useBannerStore((state) => state.banner);

  useEffect(() => {
    if (!banner) return;
    AccessibilityInfo.announceForAccessibility(banner.message);
    const timer = setTimeout(hideBanner, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [banner]);

  return (
    <SafeAreaView role="status" edges={['top']} style={styles.layer}>
      {banner && (
        <Appear key={banner.message} from={-space.xxxl} style={styles.banner}>
          <IconTile icon={ICONS[banner.tone]} tone={banner.tone} size="small" />
          <View style={styles.words}>
            <Text variant="row">{banner.message}</Text>
          </View>
        </Appear>
      )}
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, size, space }) => ({
  // Presses go through, so that a notice never stands between a pupil and the back button.
  layer: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    paddingHorizontal: space.lg,
    pointerEvents: 'none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '100%',
    maxWidth: size.narrowColumn,
    marginTop: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.floating,
  },
  words: { flex: 1 },
}));
