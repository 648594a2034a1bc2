import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCampaign } from '../../contexts/CampaignContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { SPACING } from '../../styles/theme';
import { CallBar } from '../dialer/CallBar';
import { ConnectionBanner } from './ConnectionBanner';
import { PageHeader } from './PageHeader';
import { ToastBar } from './ToastBar';

/**
 * The frame of every page: safe areas, call bar, header, connection banner, content, toast and `footer`,
 * which holds the main action and stays above the keyboard. Other props go to `PageHeader`.
 * With `isScrollable={false}`, `children` fill the space without padding and scroll by themselves.
 */
export function Page({ footer, isScrollable = true, scrollRef, onRefresh, children, ...headerProps }) {
  const { scheme } = useTheme();
  const styles = useLayoutStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const campaign = useCampaign();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const contentInset = footer ? 0 : insets.bottom;
  const footerHeightAboveKeyboard = footer ? footerHeight - insets.bottom : 0;

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {campaign && <CallBar />}
      <PageHeader {...headerProps} />
      {campaign && <ConnectionBanner />}
      <View style={styles.fill}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeightAboveKeyboard + SPACING.xl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.pageContent, { paddingBottom: contentInset + SPACING.lg }]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
        {isFocused && <ToastBar bottomOffset={contentInset + SPACING.md} />}
      </View>
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}
