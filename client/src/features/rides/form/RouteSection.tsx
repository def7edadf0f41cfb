import { MAX_WAYPOINT_COUNT } from '@ghatline/domain/maps/routeSchemas';
import type { Ride } from '@ghatline/domain/rides/schemas';
import FileCheck from 'lucide-react-native/icons/file-check';
import Plus from 'lucide-react-native/icons/plus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { showToast } from '../../../components/feedback/toastStore';
import { FieldMessage } from '../../../components/forms/FieldMessage';
import { IconText } from '../../../components/IconText';
import { Text } from '../../../components/Text';
import { RouteEstimateNote } from '../components/RouteEstimateNote';
import { applyRouteEdit, canReturnToStart, type RouteEdit } from '../core/routePlan';
import { RoutePreviewMap } from './RoutePreviewMap';
import type { DraftSectionProps } from './useRideDraft';
import { useRoutePreview } from './useRoutePreview';
import { type OverlayState, WaypointOverlay } from './WaypointOverlay';
import { WaypointRow } from './WaypointRow';

export function RouteSection({
  draft: { routePlan },
  errors: formErrors,
  onChange,
  savedRide,
}: DraftSectionProps & { savedRide: Ride | undefined }): ReactNode {
  const { waypoints, routePolyline } = routePlan;
  const preview = useRoutePreview(routePlan, savedRide);
  const [overlay, setOverlay] = useState<OverlayState | null>(null);
  const errors = { ...preview.errors, ...formErrors };

  function editRoute(edit: RouteEdit): void {
    const editedPlan = applyRouteEdit(routePlan, edit);
    onChange({ routePlan: editedPlan });
    if (editedPlan.routePolyline === routePolyline) return;
    showToast('The route no longer follows your GPX file', {
      action: { label: 'Undo', onPress: () => onChange({ routePlan }) },
    });
  }

  return (
    <View className="gap-2">
      <Card padding="none">
        <RoutePreviewMap
          waypoints={waypoints}
          preview={preview}
          onChooseOnMap={() => setOverlay({ view: 'map', index: waypoints.indexOf(null) })}
        />
        {waypoints.map((waypoint, index) => (
          <WaypointRow
            key={index}
            waypoint={waypoint}
            index={index}
            waypointCount={waypoints.length}
            error={errors[`waypoints.${index}`]}
            onPress={() => setOverlay({ view: waypoint ? 'menu' : 'search', index })}
            onRemove={() => editRoute({ type: 'remove', index })}
          />
        ))}
        {waypoints.length < MAX_WAYPOINT_COUNT ? (
          <View className="flex-row flex-wrap justify-between gap-x-4 px-4">
            <Button
              label="Add stop"
              icon={Plus}
              variant="text"
              className="!gap-3.5 pl-0.5"
              onPress={() => setOverlay({ view: 'newStop', index: waypoints.length - 1 })}
            />
            {canReturnToStart(routePlan) && (
              <Button
                label="Return to start"
                icon={Undo2}
                variant="text"
                onPress={() => editRoute({ type: 'returnToStart' })}
              />
            )}
          </View>
        ) : (
          <Text variant="small" color="muted" className="p-4">
            A ride can have at most {MAX_WAYPOINT_COUNT} points. Remove one to add another.
          </Text>
        )}
      </Card>
      <FieldMessage error={errors.waypoints ?? errors.routePolyline} />
      {routePolyline !== null && (
        <IconText icon={FileCheck}>Follows the line of the GPX file</IconText>
      )}
      {preview.route?.isApproximate && <RouteEstimateNote />}
      {preview.status === 'failed' && (
        <Banner
          message={
            preview.route
              ? 'Couldn’t update the route. The map shows the last one.'
              : 'Couldn’t find the route.'
          }
          action={{ label: 'Retry', onPress: preview.retryRequest }}
        />
      )}
      {overlay && (
        <WaypointOverlay
          {...overlay}
          waypoints={waypoints}
          onEdit={editRoute}
          onStateChange={setOverlay}
        />
      )}
    </View>
  );
}
