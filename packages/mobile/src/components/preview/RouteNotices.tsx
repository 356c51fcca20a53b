// What the driver should know about the options: the server's warnings, and a
// route that is hidden because a pass is missing.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  findHiddenRoute,
  type HiddenRoute,
} from '../../helpers/planning/routeComparison';
import { usePassTypeName } from '../../hooks/account/usePassCatalog';
import { useRequireSignIn } from '../../hooks/account/useRequireSignIn';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import type { RouteWarning } from '../../services/api.generated';
import { selectRouteOptions } from '../../store/planning/planSlice';
import { icons } from '../../theme';
import { Notice } from '../feedback/Notice';

export function RouteNotices() {
  const options = useAppSelector(selectRouteOptions);
  if (!options) return null;
  const hiddenRoute = findHiddenRoute(options.routes);
  return (
    <>
      {options.warnings.map(warning => (
        <WarningNotice
          key={`${warning.code}:${warning.passType}`}
          {...warning}
        />
      ))}
      {hiddenRoute && <HiddenRouteNotice {...hiddenRoute} />}
    </>
  );
}

function WarningNotice({ code, zoneEdge }: RouteWarning) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const action = zoneEdge
    ? {
        label: t('preview.parkAtEdge'),
        onPress: () => navigation.navigate('ZoneParking', { near: zoneEdge }),
      }
    : undefined;
  return (
    <Notice
      tone={code === 'no_traffic_history' ? 'info' : 'warning'}
      text={t(`preview.warnings.${code}`)}
      action={action}
    />
  );
}

function HiddenRouteNotice({
  missingPassTypes,
  savingS,
  hasAlternative,
}: HiddenRoute) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormatter();
  const requireSignIn = useRequireSignIn();
  const getPassTypeName = usePassTypeName();
  const passes = missingPassTypes.map(getPassTypeName).join(', ');
  const text =
    savingS === null
      ? t(hasAlternative ? 'preview.hidden' : 'preview.allHidden', { passes })
      : t('preview.hiddenFaster', { passes, saving: formatDuration(savingS) });
  const addPass = () =>
    requireSignIn('pass', () =>
      navigation.navigate('PassEditor', { passType: missingPassTypes[0] })
    );
  return (
    <Notice
      icon={icons.lock}
      text={text}
      action={{ label: t('preview.addPass'), onPress: addPass }}
    />
  );
}
