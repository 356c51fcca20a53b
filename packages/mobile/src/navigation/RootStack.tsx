// Maps every route to its screen.

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';
import { ToastHost } from '../components/feedback/ToastHost';
import { useAppSelector } from '../hooks/useStore';
import { ModerationQueueScreen } from '../screens/admin/ModerationQueueScreen';
import { PriceImportScreen } from '../screens/admin/PriceImportScreen';
import { VoicePacksScreen } from '../screens/admin/VoicePacksScreen';
import { VoicePackUploadScreen } from '../screens/admin/VoicePackUploadScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { MenuScreen } from '../screens/main/account/MenuScreen';
import { PassEditorScreen } from '../screens/main/account/PassEditorScreen';
import { PassesScreen } from '../screens/main/account/PassesScreen';
import { PrivacyScreen } from '../screens/main/account/PrivacyScreen';
import { SavedPlacesScreen } from '../screens/main/account/SavedPlacesScreen';
import { TripHistoryScreen } from '../screens/main/account/TripHistoryScreen';
import { AlertDetailScreen } from '../screens/main/alerts/AlertDetailScreen';
import { ReportScreen } from '../screens/main/alerts/ReportScreen';
import { DriveScreen } from '../screens/main/drive/DriveScreen';
import { DepartureTimeScreen } from '../screens/main/map/DepartureTimeScreen';
import { DroppedPinScreen } from '../screens/main/map/DroppedPinScreen';
import { MapScreen } from '../screens/main/map/MapScreen';
import { RoutePreviewScreen } from '../screens/main/map/RoutePreviewScreen';
import { SearchScreen } from '../screens/main/map/SearchScreen';
import { AlertSettingsScreen } from '../screens/main/settings/AlertSettingsScreen';
import { AudioAppSettingsScreen } from '../screens/main/settings/AudioAppSettingsScreen';
import { ChoiceSettingsScreen } from '../screens/main/settings/ChoiceSettingsScreen';
import { CountrySettingsScreen } from '../screens/main/settings/CountrySettingsScreen';
import { CreditsScreen } from '../screens/main/settings/CreditsScreen';
import { SettingsScreen } from '../screens/main/settings/SettingsScreen';
import { SpeedWarningSettingsScreen } from '../screens/main/settings/SpeedWarningSettingsScreen';
import { VoiceSettingsScreen } from '../screens/main/settings/VoiceSettingsScreen';
import { AlongRouteScreen } from '../screens/main/stops/AlongRouteScreen';
import { FuelPriceEditorScreen } from '../screens/main/stops/FuelPriceEditorScreen';
import { ZoneParkingScreen } from '../screens/main/stops/ZoneParkingScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { selectIsDriving } from '../store/driving/driveSlice';
import { selectTripSummary } from '../store/driving/guidanceSlice';
import type { RootRoutes } from './types';

const Stack = createNativeStackNavigator<RootRoutes>();

// Each screen hosts the toast, because iOS presents modals above the root view.
const renderScreenLayout = ({ children }: PropsWithChildren) => (
  <ToastHost>{children}</ToastHost>
);

export function RootStack({
  initialRoute,
}: {
  initialRoute: keyof RootRoutes;
}) {
  // A mounted phone must not turn upright when a screen opens over Drive.
  const canRotate = useAppSelector(
    state => selectIsDriving(state) || selectTripSummary(state) !== null
  );
  return (
    <Stack.Navigator
      initialRouteName={initialRoute}
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        orientation: canRotate ? 'default' : 'portrait_up',
      }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        // Above a sheet, iOS would use a page sheet, whose button the keyboard covers.
        options={{ presentation: 'fullScreenModal' }}
      />
      <Stack.Screen
        name="Map"
        component={MapScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="RoutePreview" component={RoutePreviewScreen} />
      <Stack.Screen
        name="Drive"
        component={DriveScreen}
        options={{ animation: 'fade', gestureEnabled: false }}
      />
      <Stack.Screen name="AlongRoute" component={AlongRouteScreen} />
      <Stack.Screen name="ZoneParking" component={ZoneParkingScreen} />
      <Stack.Screen name="FuelPriceEditor" component={FuelPriceEditorScreen} />
      <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
      <Stack.Screen name="Passes" component={PassesScreen} />
      <Stack.Screen name="PassEditor" component={PassEditorScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="TripHistory" component={TripHistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
      <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
      <Stack.Screen
        name="SpeedWarningSettings"
        component={SpeedWarningSettingsScreen}
      />
      <Stack.Screen name="ChoiceSettings" component={ChoiceSettingsScreen} />
      <Stack.Screen name="CountrySettings" component={CountrySettingsScreen} />
      <Stack.Screen
        name="AudioAppSettings"
        component={AudioAppSettingsScreen}
      />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="ModerationQueue" component={ModerationQueueScreen} />
      <Stack.Screen name="PriceImport" component={PriceImportScreen} />
      <Stack.Screen name="VoicePacks" component={VoicePacksScreen} />
      <Stack.Screen name="VoicePackUpload" component={VoicePackUploadScreen} />

      {/* `useIsScreenVisible` lists these routes too. */}
      <Stack.Group
        screenOptions={{ presentation: 'transparentModal', animation: 'none' }}
      >
        <Stack.Screen name="Menu" component={MenuScreen} />
        <Stack.Screen name="DepartureTime" component={DepartureTimeScreen} />
        <Stack.Screen name="DroppedPin" component={DroppedPinScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
