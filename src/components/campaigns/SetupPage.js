import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useSignOut } from '../../hooks/useSignOut';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Page } from '../common/Page';

/** A `Page` that can be the first of its stack. It then offers Sign out and Settings instead of Back. */
export function SetupPage(pageProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstPage = useNavigationState((state) => state.routes[0].key === route.key);
  const confirmSignOut = useSignOut();
  if (!isFirstPage) return <Page {...pageProps} />;
  return (
    <Page
      {...pageProps}
      leading={null}
      actions={
        <>
          <Button label="Sign out" variant="plain" isCompact onPress={confirmSignOut} />
          <IconButton
            icon="settings-outline"
            label="Settings"
            size={22}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    />
  );
}
