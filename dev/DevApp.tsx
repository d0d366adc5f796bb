import { App } from '@/App';
import type { Services } from '@/appServices';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseDevOptions, type DevOptions } from './devOptions';
import { DevPanel } from './DevPanel';
import { createDevServices, IS_BROWSER } from './devServices';

/** Removes `scenario` from the address, so that a reload keeps the user's edits. */
function consumeLinkOptions(): DevOptions {
  const url = new URL(location.href);
  const options = parseDevOptions(url.searchParams);
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);
  return options;
}

const initialOptions = IS_BROWSER ? consumeLinkOptions() : {};

/** Relaunches the app with new services whenever a dev option changes. */
export function DevApp(): ReactElement {
  const [options, setOptions] = useState(initialOptions);
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    void createDevServices(options).then(setServices);
  }, [options]);

  function changeOptions(changes: DevOptions): void {
    setServices(null);
    setOptions({ ...options, scenario: undefined, plan: undefined, ...changes });
  }

  return (
    <View style={styles.root}>
      {services && <App services={services} />}
      <DevPanel options={options} onChange={changeOptions} />
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
