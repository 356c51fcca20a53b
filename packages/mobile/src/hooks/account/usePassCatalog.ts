// The server's pass types, and their names in the current language.

import { useTranslation } from 'react-i18next';
import { parsePassType } from '../../helpers/passes/passTypes';
import { useListPassTypesQuery } from '../../services/api.generated';

export function usePassCatalog() {
  const { i18n } = useTranslation();
  const { data, error, isLoading, refetch } = useListPassTypesQuery({
    language: i18n.resolvedLanguage,
  });
  const passTypes = data?.passTypes ?? [];
  const findPassType = (type: string) =>
    passTypes.find(passType => passType.type === type);
  return { passTypes, findPassType, error, isLoading, refetch };
}

/** The returned function maps `vignette:AT` to "Austria vignette". */
export function usePassTypeName(): (type: string) => string {
  const { t } = useTranslation();
  const { findPassType } = usePassCatalog();
  return type => {
    const passType = findPassType(type);
    if (passType) {
      return t(`passes.kinds.${passType.kind}.regionalName`, {
        region: passType.regionName,
      });
    }
    const kind = parsePassType(type)?.kind;
    return kind ? t(`passes.kinds.${kind}.name`) : t('passes.genericName');
  };
}
