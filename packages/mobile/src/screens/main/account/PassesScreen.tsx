// The user's passes, or an explanation of what passes unlock.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../../components/base/IconBadge';
import { Button } from '../../../components/controls/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorLine } from '../../../components/feedback/ErrorLine';
import { Page } from '../../../components/layout/Page';
import { ListRow } from '../../../components/lists/ListRow';
import { ListSection } from '../../../components/lists/ListSection';
import { ListSkeleton } from '../../../components/lists/ListSkeleton';
import { PassCard } from '../../../components/passes/PassCard';
import { PASS_KIND_BADGES, PASS_KINDS } from '../../../config/account';
import { usePassCatalog } from '../../../hooks/account/usePassCatalog';
import { useRequireSignIn } from '../../../hooks/account/useRequireSignIn';
import { useToday } from '../../../hooks/account/useToday';
import { useAppSelector } from '../../../hooks/useStore';
import type { ScreenProps } from '../../../navigation/types';
import { useListPassesQuery } from '../../../services/api.generated';
import { selectPasses } from '../../../store/account/passes/passesSlice';
import { selectIsSignedIn } from '../../../store/account/sessionSlice';
import { icons, palette, spacing } from '../../../theme';

export function PassesScreen({ navigation }: ScreenProps<'Passes'>) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const today = useToday();
  const { findPassType } = usePassCatalog();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const passes = useAppSelector(selectPasses);
  const { error, isFetching, refetch } = useListPassesQuery(undefined, {
    skip: !isSignedIn,
  });
  const isEmpty = !isSignedIn || passes?.length === 0;

  return (
    <Page
      title={t('passes.title')}
      subtitle={isEmpty ? undefined : t('passes.subtitle')}
      footer={
        <Button
          icon={icons.plus}
          label={t('passes.add')}
          onPress={() =>
            requireSignIn('pass', () => navigation.navigate('PassEditor'))
          }
        />
      }
    >
      <ErrorLine error={error} onRetry={refetch} />
      {isFetching && !passes && <ListSkeleton />}
      {isEmpty ? (
        <View>
          <EmptyState
            icon={icons.ticketConfirmation}
            color={palette.green}
            title={t('passes.emptyTitle')}
            text={t('passes.emptyText')}
          />
          <ListSection title={t('passes.unlockHeading')}>
            {PASS_KINDS.map(kind => (
              <ListRow
                key={kind}
                title={t(`passes.kinds.${kind}.title`)}
                detail={t(`passes.kinds.${kind}.benefit`)}
                leading={
                  <IconBadge shape="square" {...PASS_KIND_BADGES[kind]} />
                }
              />
            ))}
          </ListSection>
        </View>
      ) : (
        <View style={styles.cards}>
          {passes?.map(pass => (
            <PassCard
              key={pass.id}
              pass={pass}
              regionName={findPassType(pass.type)?.regionName}
              today={today}
              onPress={() =>
                navigation.navigate('PassEditor', { passId: pass.id })
              }
            />
          ))}
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });
