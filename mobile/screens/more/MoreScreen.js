import Button from '../../components/Button';
import OverlapViewport from '../../components/OverlapViewport';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import OfflineBanner from '../../components/states/OfflineBanner';
import TabHeader from '../../components/TabHeader';
import Text from '../../components/Text';
import useSheet from '../../hooks/useSheet';
import packageJson from '../../package.json';
import AccountMenu from './AccountMenu';
import ProfileCard from './ProfileCard';
import ProfileSheet from './ProfileSheet';
import SignOutSheet from './SignOutSheet';
import WorkspaceMenu from './WorkspaceMenu';

export default function MoreScreen() {
  const { sheet, openSheet } = useSheet();
  return (
    <Screen>
      <TabHeader title="More" hasOverlap />
      <OverlapViewport>
        <ScrollContent>
          <ProfileCard onPress={() => openSheet(ProfileSheet)} />
          <OfflineBanner />
          <WorkspaceMenu />
          <AccountMenu openSheet={openSheet} />
          <Button
            variant="dangerOutline"
            icon="logout"
            label="Sign out"
            onPress={() => openSheet(SignOutSheet)}
          />
          <Text variant="caption" color="textMuted" align="center">
            {`Wakala ${packageJson.version}`}
          </Text>
        </ScrollContent>
      </OverlapViewport>
      {sheet}
    </Screen>
  );
}
