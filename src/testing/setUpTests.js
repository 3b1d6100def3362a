import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests as setUpReanimated } from 'react-native-reanimated';

import { i18n } from '../i18n';
import { setServices } from '../services/registry';
import { useConnectivityStore } from '../store/connectivityStore';
import { resetMemberStores } from '../store/createStore';
import { createFakeServices } from './createFakeServices';
import { resetApiMock } from './mockApi';

setUpReanimated();
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  setServices(createFakeServices());
  resetApiMock();
  resetMemberStores();
  useConnectivityStore.setState({ isOnline: true });
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});
