import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useCampaign } from '../../contexts/CampaignContext';
import { useCampaignSwitch } from '../../hooks/useCallExit';
import { useLayoutStyles } from '../../styles/layoutStyles';
import { useTeamStyles } from '../../styles/teamStyles';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Button } from '../common/Button';
import { Card } from '../common/Card';

/** The `campaigns` that prevent deleting the account, each with the ways to give it up. */
export function OwnedCampaignList({ campaigns }) {
  const styles = useTeamStyles();
  const layoutStyles = useLayoutStyles();
  const navigation = useNavigation();
  const selectedCampaign = useCampaign();
  const switchCampaign = useCampaignSwitch();
  const buttonProps = { variant: 'secondary', isCompact: true };

  return campaigns.map(({ id, name }) => (
    <Card key={id}>
      <View style={styles.cardHeader}>
        <Avatar name={name} />
        <AppText variant="strong" style={layoutStyles.fill}>
          {name}
        </AppText>
      </View>
      {id === selectedCampaign?.id ? (
        <>
          <Button
            {...buttonProps}
            label="Choose a new owner"
            onPress={() => navigation.popTo('Main', { screen: 'Team' })}
          />
          <Button
            label="Delete campaign"
            variant="plainDanger"
            isCompact
            onPress={() => navigation.navigate('DeleteCampaign')}
          />
        </>
      ) : (
        <Button
          {...buttonProps}
          label="Open campaign"
          aria-label={`Open ${name}`}
          onPress={() => switchCampaign(id)}
        />
      )}
    </Card>
  ));
}
