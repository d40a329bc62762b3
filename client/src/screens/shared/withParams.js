import {useMemo} from 'react';
import {VALIDATION_OPTIONS} from '../../../../common/schemas/fields.js';
import {EmptyState, Page} from '../../components';
import {ROUTES} from '../../constants/routes';
import {REPORTS} from '../../constants/strings/reports';
import {STRINGS} from '../../constants/strings/shared';

// A screen's choices live in its route params, and so in the browser's address,
// where anyone can edit them. The screen gets them checked and with defaults.
export function withParams(schema, Screen) {
  return function CheckedScreen({route, navigation}) {
    const {value, error} = useMemo(
      () =>
        schema.validate(route.params ?? {}, {
          ...VALIDATION_OPTIONS,
          stripUnknown: true,
        }),
      [route.params],
    );
    if (!error) {
      return <Screen params={value} navigation={navigation} />;
    }
    const startAgain = () =>
      navigation.navigate(
        ROUTES.tabs,
        {screen: ROUTES.reports, params: {}},
        {pop: true},
      );
    return (
      <Page title={STRINGS.appName}>
        <EmptyState
          icon="link-variant-off"
          message={REPORTS.badAddress(error.message)}
          action={{title: REPORTS.openReports, onPress: startAgain}}
        />
      </Page>
    );
  };
}
