import {
  passSummarySchema,
  type PassSummary,
} from '@finalka/domain/floor/schemas';
import {t} from 'i18next';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import TickCircle from 'iconsax-react-nativejs/dist/esm/TickCircle';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {twMerge} from 'tailwind-merge';
import {Icon, type Glyph} from '../../../../components/Icon';
import {PersonAvatar} from '../../../../components/shared/PersonAvatar';
import {Text} from '../../../../components/Text';
import {TINTS, type Tint} from '../../../../constants/themeTones';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {useIsOnline} from '../../../../hooks/useAppStatus';
import type {RequestError} from '../../../../services/ApiClient';
import {formatClubDate, formatZonedTime} from '../../../../utils/format';
import {joinDetails} from '../../../../utils/joinDetails';
import {
  describeCheckInOpening,
  findAdmissionHint,
  formatSeat,
} from '../../floorText';
import type {ScanState} from '../hooks/useScanner';

interface Verdict {
  tint: Tint;
  icon: Glyph;
  title: string;
  hint?: string;
  pass?: PassSummary | null;
}

function describeOffline(): Verdict {
  return {
    tint: 'warning',
    icon: CloudCross,
    title: t('floor.scan.offline'),
    hint: t('floor.scan.offlineHint'),
  };
}

function describeRejection(error: RequestError): Verdict {
  const {code, message, details} = error;
  const pass = passSummarySchema.safeParse(details).data;
  const verdict: Verdict = {
    tint: 'error',
    icon: CloseCircle,
    title: message,
    hint: findAdmissionHint(error),
    pass,
  };
  if (code === 'already_checked_in' && pass?.checkedInAt) {
    const hint = t('floor.scan.checkedInAt', {
      time: formatZonedTime(pass.checkedInAt, pass.timeZone),
    });
    return {...verdict, tint: 'warning', icon: Danger, hint};
  }
  if (code === 'check_in_too_early' && pass) {
    return {...verdict, hint: describeCheckInOpening(pass)};
  }
  return code === 'no_connection' ? describeOffline() : verdict;
}

function describeScan(scan: ScanState, isOnline: boolean): Verdict {
  switch (scan.status) {
    case 'idle':
      return isOnline
        ? {
            tint: 'neutral',
            icon: ScanBarcode,
            title: t('floor.scan.idle'),
            hint: t('floor.scan.idleHint'),
          }
        : describeOffline();
    case 'checking':
      return {
        tint: 'violet',
        icon: ScanBarcode,
        title: t('floor.scan.checking'),
      };
    case 'accepted':
      return {
        tint: 'success',
        icon: TickCircle,
        title: t('floor.scan.checkedIn'),
        pass: scan.pass,
      };
    case 'rejected':
      return describeRejection(scan.error);
  }
}

function PassHolder({pass}: {pass: PassSummary}): ReactElement {
  const seat = formatSeat(pass);
  return (
    <View className="flex-row items-center gap-3">
      <PersonAvatar person={pass} size={64} hasRing />
      <View className="flex-1">
        <Text variant="title3" numberOfLines={2}>
          {pass.displayName}
        </Text>
        {seat && <Text variant="bodyStrong">{seat}</Text>}
        <Text variant="caption" numberOfLines={2}>
          {joinDetails([
            pass.tournamentTitle,
            formatClubDate(pass.startAt, pass.timeZone),
            formatZonedTime(pass.startAt, pass.timeZone),
          ])}
        </Text>
      </View>
    </View>
  );
}

export function ScanResult({scan}: {scan: ScanState}): ReactElement {
  const {tint, icon, title, hint, pass} = describeScan(scan, useIsOnline());
  const {className, tone} = TINTS[tint];
  useAnnouncement(pass ? `${title}: ${pass.displayName}` : title);

  return (
    <View
      role="status"
      aria-live="assertive"
      aria-label={t('floor.scan.result')}
      className={twMerge(
        'min-h-32 justify-center gap-2 rounded-3xl p-4',
        className,
      )}>
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} size={28} tone={tone} />
        <Text
          variant="title2"
          tone={tint === 'neutral' ? 'primary' : tone}
          className="flex-1">
          {title}
        </Text>
      </View>
      {hint && <Text variant="small">{hint}</Text>}
      {pass && <PassHolder pass={pass} />}
    </View>
  );
}
