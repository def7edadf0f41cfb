import { formatCount, formatDayAndTime } from '@ghatline/domain/common/format';
import { getElapsedMs } from '@ghatline/domain/common/time';
import type { FileOutput } from '@ghatline/domain/contract/endpoint';
import { formatCoordinate } from '@ghatline/domain/maps/coordinateText';
import type { MapTheme } from '@ghatline/domain/maps/mapColors';
import { buildMapStyle } from '@ghatline/domain/maps/mapStyle';
import {
  buildMapLink,
  findAlertFix,
  formatFixAge,
  getFixZoom,
  type SosFix,
} from '@ghatline/domain/sos/fix';
import { describeAlertEnd, formatAlertHeadline } from '@ghatline/domain/sos/format';
import { EMERGENCY_NUMBER, isAlertLive } from '@ghatline/domain/sos/policy';
import { getFreshness } from '@ghatline/domain/tracking/freshness';
import type { SosAlertRecord } from '../../ports/repositories/SosRepository';
import type { Dependencies } from '../common/Dependencies';
import { renderPage } from '../common/htmlPage';
import { renderMessagePage } from '../common/messagePage';
import type { UseCase } from '../common/UseCase';
import { LIVE_PAGE_TEMPLATES } from './sosPageTemplates';

const UNKNOWN_LINK_VIEW = {
  title: 'This link doesn’t work',
  message: 'Check that you opened the whole link from the SMS, or call the rider who sent it.',
  callNumber: EMERGENCY_NUMBER,
};

function describeFix(fix: SosFix, now: Date): object {
  const isLive = getFreshness(getElapsedMs(fix.fixAt, now)) === 'live';
  return {
    ...fix,
    ageText: `${isLive ? 'Location updated' : 'Last known location, from'} ${formatFixAge(fix.fixAt, now)}`,
    coordinateText: formatCoordinate(fix),
    mapLink: buildMapLink(fix),
  };
}

function renderLivePage(
  { settings, mapData }: Dependencies,
  alert: SosAlertRecord,
  now: Date,
): FileOutput {
  const { dataset, baseMap } = mapData.getActiveMap();
  const serializeStyle = (theme: MapTheme): string =>
    JSON.stringify(buildMapStyle({ theme, serverUrl: settings.publicUrl, version: dataset.id }));
  const fix = findAlertFix(alert);
  const responderCount = alert.responders.length;
  return renderPage(LIVE_PAGE_TEMPLATES, {
    title: formatAlertHeadline(alert),
    sentTime: formatDayAndTime(alert.createdAt),
    placeLabel: alert.placeLabel,
    fix: fix && describeFix(fix, now),
    responderText:
      responderCount > 0 && `${formatCount(responderCount, 'rider is', 'riders are')} on the way.`,
    emergencyNumber: EMERGENCY_NUMBER,
    zoom: getFixZoom(dataset.isImported),
    lightStyle: serializeStyle('light'),
    darkStyle: serializeStyle('dark'),
    attribution: baseMap.attribution,
  });
}

export const getSosPage: UseCase<'getSosPage'> = async (dependencies, { t: linkToken }) => {
  const alert = await dependencies.database.sos.findAlertByToken(linkToken);
  if (!alert) return renderMessagePage(UNKNOWN_LINK_VIEW, 404);

  const now = dependencies.timeSource.getCurrentTime();
  if (isAlertLive(alert, now)) return renderLivePage(dependencies, alert, now);
  const isSenderSafe = alert.state !== 'active' && !alert.isSenderDeleted;
  return renderMessagePage({ ...describeAlertEnd(alert), isSuccess: isSenderSafe });
};
