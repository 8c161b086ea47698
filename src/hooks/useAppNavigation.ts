import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {AppParamList} from '../navigation/routes';

/** `useNavigation`, typed with the app's routes. */
export const useAppNavigation = useNavigation<NativeStackNavigationProp<AppParamList>>;
