import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Page } from '../../components/common/Page';
import { QueryView } from '../../components/common/QueryView';
import { useTextTemplates } from '../../hooks/useTextTemplates';
import { TEMPLATE_PURPOSE_OPTIONS } from '../../utils/texts';

function TemplateGroup({ title, templates, onOpen }) {
  if (templates.length === 0) return null;
  return (
    <>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      <ListGroup>
        {templates.map((template) => (
          <ListRow
            key={template.id}
            title={template.name}
            subtitle={template.body}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            onPress={() => onOpen(template)}
          />
        ))}
      </ListGroup>
    </>
  );
}

export function TextTemplatesPage({ navigation }) {
  const templatesQuery = useTextTemplates();
  const openTemplate = (template) => navigation.navigate('TextTemplate', { template });
  return (
    <Page
      title="Templates"
      onRefresh={templatesQuery.refetch}
      footer={<Button label="New template" icon="add" onPress={openTemplate} />}
    >
      <QueryView query={templatesQuery}>
        {(templates) =>
          TEMPLATE_PURPOSE_OPTIONS.map(({ value, label }) => (
            <TemplateGroup
              key={value}
              title={label}
              templates={templates.filter(({ purpose }) => purpose === value)}
              onOpen={openTemplate}
            />
          ))
        }
      </QueryView>
      {templatesQuery.data?.length === 0 && (
        <EmptyState
          icon="documents"
          title="No templates"
          message="Write a text once, and the team can send it in one tap."
        />
      )}
    </Page>
  );
}
