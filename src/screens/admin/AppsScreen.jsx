import { mdiViewGridOutline } from '@mdi/js';
import { EVERYONE } from '@muster/domain/directory/audience';
import { countPeople } from '@muster/domain/directory/names';
import { newMember } from '@muster/domain/directory/records';
import { t } from '@muster/domain/words';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import AudienceSheet from '../../components/common/AudienceSheet';
import Banner from '../../components/common/Banner';
import Card from '../../components/common/Card';
import Form from '../../components/common/form/Form';
import ListRow from '../../components/common/ListRow';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';
import StatusPill from '../../components/common/StatusPill';
import Text from '../../components/common/Text';
import { useAudience } from '../../hooks/directory/useAudience';
import { useCompany } from '../../hooks/directory/usePeople';
import { useAction } from '../../hooks/useAction';
import { useRouter } from '../../hooks/useRouter';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAllTiles } from '../../hooks/useTiles';
import { keepApps, setAppAudience } from '../../services/admin/organisation';

const FOR_EVERYONE = [EVERYONE];

function AppSheet({ app: { id: appId, name }, audience, onClose }) {
  const form = useSchemaForm({
    stored: { audience },
    onSubmit: (values) => setAppAudience({ appId, name, ...values }).then(onClose),
  });
  const { field } = useController({ control: form.control, name: 'audience' });
  return (
    <AudienceSheet
      title={t('Who sees {name}', { name })}
      audience={field.value}
      onChange={field.onChange}
      onClose={onClose}
    >
      <Form form={form} submitLabel={t('Save')} />
    </AudienceSheet>
  );
}

function AppRow({ app, audience = FOR_EVERYONE }) {
  const { name, members } = useAudience(audience);
  const [isOpen, setIsOpen] = useState(false);
  const count = <StatusPill label={countPeople(members.length)} />;

  return (
    <>
      <ListRow
        icon={app.icon}
        tone={app.tone}
        title={app.name}
        subtitle={name}
        trailing={audience.includes(EVERYONE) ? undefined : count}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AppSheet app={app} audience={audience} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export default function AppsScreen() {
  const router = useRouter();
  const company = useCompany();
  const { appAudiences, isSettingUp } = company;
  const apps = useAllTiles().filter(
    ({ isEssential, isFor }) => !isEssential && (isFor?.(newMember(), company) ?? true),
  );
  const [keep, isBusy] = useAction(() => keepApps().then(router.back));

  return (
    <Screen title={t('Who sees which app')}>
      <Page>
        <Banner
          tone="blue"
          icon={mdiViewGridOutline}
          message={isSettingUp && !appAudiences && t('So far, everyone sees every app.')}
          action={{ label: t('Keep it so'), isBusy, onPress: keep }}
        />
        <Text variant="small" color="muted">
          {t(
            'Give people only the apps that their work needs. What someone sends them still opens.',
          )}
        </Text>
        <Card>
          {apps.map((app) => (
            <AppRow key={app.id} app={app} audience={appAudiences?.[app.id]} />
          ))}
        </Card>
      </Page>
    </Screen>
  );
}
