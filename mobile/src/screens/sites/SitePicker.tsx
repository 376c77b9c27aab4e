import type { Site } from '@giftshop/contract/sites/schemas';
import { radius, space } from '@giftshop/contract/tokens/scale';
import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { Icon } from '../../components/primitives/Icon';
import { QueryState } from '../../components/primitives/QueryState';
import { Row, RowGroup } from '../../components/primitives/Rows';
import { Text } from '../../components/primitives/Text';
import { useSites } from '../../hooks/sites';
import { switchSite } from '../../hooks/switchSite';
import { goBack, openTab } from '../../navigation/root';
import { setSite, useSite } from '../../store/site';
import { makeStyles } from '../../theme/theme';

function SiteList({ current, onChoose }: { current?: Site; onChoose: (site: Site) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const describe = (site: Site) =>
    [site.currency, t(`sites.languages.${site.language}`), !site.paymentsEnabled && t('sites.browseOnly')]
      .filter(Boolean)
      .join(' · ');
  return (
    <QueryState query={useSites()}>
      {(sites) => (
        <RowGroup title={t('sites.choose')} footnote={t('sites.footnote')}>
          {sites.map((site) => (
            <Row
              key={site.id}
              label={site.region}
              hint={describe(site)}
              leading={
                <View style={styles.code}>
                  <Text variant="caption" weight="semibold" maxFontSizeMultiplier={1}>
                    {site.id.slice(0, 2).toUpperCase()}
                  </Text>
                </View>
              }
              selected={current && site.id === current.id}
              onPress={() => onChoose(site)}
            />
          ))}
        </RowGroup>
      )}
    </QueryState>
  );
}

/** The first launch, before there is a site or a navigator. */
export function Welcome() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen header={null}>
      <View style={styles.intro}>
        <View style={styles.mark}>
          <Icon icon={Gift} size={36} color="gold" />
        </View>
        <Text role="heading" variant="tabTitle" center>
          {t('sites.welcome')}
        </Text>
        <Text variant="lead" color="mutedOnGrey" center>
          {t('sites.lead')}
        </Text>
      </View>
      <SiteList onChoose={setSite} />
    </Screen>
  );
}

export function SitePicker() {
  const { t } = useTranslation();
  const current = useSite();

  async function switchTo(site: Site) {
    if (site.id === current.id) return goBack();
    if (await switchSite(site)) openTab('Home');
  }

  return (
    <Screen title={t('sites.title')}>
      <SiteList current={current} onChoose={switchTo} />
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  intro: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: space.xxl,
    paddingBottom: space.md,
  },
  mark: { padding: 20, marginBottom: space.xs, borderRadius: space.lg, backgroundColor: colors.night },
  code: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
}));
