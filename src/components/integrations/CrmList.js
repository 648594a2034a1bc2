import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useCampaign } from '../../contexts/CampaignContext';
import { useDisconnectIntegration } from '../../hooks/useIntegrations';
import { CRM_DISPLAY, describeIntegration } from '../../utils/crm';
import { ActionSheet } from '../common/ActionSheet';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { IconBox } from '../common/IconBox';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const STATUS_DISPLAY = {
  ok: { label: 'Connected', tone: 'success' },
  invalid: { label: 'Invalid key', tone: 'danger' },
};

/** Every CRM, the connected `integrations` first. */
export function CrmList({ integrations }) {
  const navigation = useNavigation();
  const { timeZone } = useCampaign();
  const confirmDisconnection = useDisconnectIntegration();
  const [selectedId, setSelectedId] = useState(null);
  const selected = integrations.find(({ id }) => id === selectedId);
  const otherCrms = Object.entries(CRM_DISPLAY).filter(([system]) =>
    integrations.every((integration) => integration.system !== system),
  );

  return (
    <>
      <ListGroup>
        {integrations.map((integration) => (
          <ListRow
            key={integration.system}
            title={CRM_DISPLAY[integration.system].name}
            subtitle={describeIntegration(integration, timeZone)}
            leading={
              <IconBox
                icon={CRM_DISPLAY[integration.system].icon}
                tone={STATUS_DISPLAY[integration.status].tone}
              />
            }
            trailing={<Badge {...STATUS_DISPLAY[integration.status]} />}
            onPress={() => setSelectedId(integration.id)}
          />
        ))}
        {otherCrms.map(([system, { name, hint, icon }]) => (
          <ListRow
            key={system}
            title={name}
            subtitle={hint}
            leading={<IconBox icon={icon} />}
            trailing={
              <AppText variant="strong" color="accent">
                Connect
              </AppText>
            }
            onPress={() => navigation.navigate('ConnectCrm', { system })}
          />
        ))}
      </ListGroup>
      {selected && (
        <ActionSheet
          title={CRM_DISPLAY[selected.system].name}
          onClose={() => setSelectedId(null)}
          actions={[
            {
              label: 'Replace key',
              icon: 'key-outline',
              onPress: () =>
                navigation.navigate('ConnectCrm', { system: selected.system, isReplacement: true }),
            },
            {
              label: 'Disconnect',
              icon: 'unlink-outline',
              isDestructive: true,
              onPress: () => confirmDisconnection(selected),
            },
          ]}
        />
      )}
    </>
  );
}
