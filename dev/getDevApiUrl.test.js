import { NativeModules } from 'react-native';

import { getDevApiUrl } from './getDevApiUrl';

test.each(['localhost', '10.0.2.2', '192.168.1.20'])(
  'uses the server beside the Metro at %s',
  host => {
    jest.spyOn(NativeModules.SourceCode, 'getConstants').mockReturnValue({
      scriptURL: `http://${host}:8081/dev/index.bundle?platform=ios`,
    });

    expect(getDevApiUrl()).toBe(`http://${host}:8000`);
  },
);
