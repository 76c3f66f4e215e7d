// Shows temporary banners over the current screen, below its header controls.
import { useEffect } from 'react';
import { View } from 'react-native';
import { Banner } from '../components/ui/Banner.tsx';
import { SlideInView } from '../components/ui/SlideInView.tsx';
import {
  dismissBanner,
  useBannerStore,
  type QueuedBanner,
} from '../stores/bannerStore.ts';
import { createStylesHook } from '../theme/createStylesHook.ts';

const DISPLAY_DURATION_MS = 10_000;
const MAX_VISIBLE_BANNERS = 2;

function TemporaryBanner({ banner }: { banner: QueuedBanner }) {
  useEffect(() => {
    banner.onShow?.();
    const timer = setTimeout(
      () => dismissBanner(banner.id),
      DISPLAY_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [banner]);

  function handlePress() {
    dismissBanner(banner.id);
    banner.onPress?.();
  }

  return (
    <SlideInView>
      <Banner
        isFloating
        title={banner.title}
        detail={banner.detail}
        tone={banner.tone}
        onPress={banner.onPress && handlePress}
        onDismiss={() => dismissBanner(banner.id)}
      />
    </SlideInView>
  );
}

/** Without an `offset` from the top, the banners sit below a standard header. */
export function BannerHost({ offset }: { offset: number | null }) {
  const styles = useStyles();
  const banners = useBannerStore(state => state.banners);
  return (
    <View style={[styles.host, offset !== null && { top: offset }]}>
      {banners.slice(0, MAX_VISIBLE_BANNERS).map(banner => (
        <TemporaryBanner key={banner.id} banner={banner} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ space, minTargetSize }, insets) => ({
  host: {
    position: 'absolute',
    top: insets.top + minTargetSize + space.lg,
    left: space.lg,
    right: space.lg,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
}));
