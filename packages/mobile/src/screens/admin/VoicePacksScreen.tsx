// The published voice packs, where a moderator adds and deletes them.

import { useTranslation } from 'react-i18next';
import { VoicePackRow } from '../../components/admin/VoicePackRow';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorLine } from '../../components/feedback/ErrorLine';
import { Page } from '../../components/layout/Page';
import { ListSection } from '../../components/lists/ListSection';
import { ListSkeleton } from '../../components/lists/ListSkeleton';
import type { ScreenProps } from '../../navigation/types';
import { useListVoicePacksQuery } from '../../services/api.generated';
import { icons, palette } from '../../theme';

export function VoicePacksScreen({ navigation }: ScreenProps<'VoicePacks'>) {
  const { t } = useTranslation();
  const { data, error, isLoading, refetch } = useListVoicePacksQuery(
    undefined,
    { refetchOnMountOrArgChange: true }
  );
  const packs = data?.voicePacks ?? [];

  return (
    <Page
      title={t('admin.voicePacks.title')}
      subtitle={t('admin.voicePacks.subtitle')}
      footer={
        <Button
          label={t('admin.voicePacks.add')}
          icon={icons.plus}
          onPress={() => navigation.navigate('VoicePackUpload')}
        />
      }
    >
      <ErrorLine error={error} onRetry={refetch} />
      {isLoading && <ListSkeleton />}
      {data && packs.length === 0 && (
        <EmptyState
          icon={icons.microphone}
          color={palette.violet}
          title={t('admin.voicePacks.emptyTitle')}
          text={t('admin.voicePacks.emptyText')}
        />
      )}
      {packs.length > 0 && (
        <ListSection>
          {packs.map(pack => (
            <VoicePackRow key={pack.id} pack={pack} />
          ))}
        </ListSection>
      )}
    </Page>
  );
}
