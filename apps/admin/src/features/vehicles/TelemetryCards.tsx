import { MIN_RESERVABLE_BATTERY_PCT } from '@garbi/shared';
import type { FleetVehicle } from '@garbi/shared/admin/fleet';
import { BatteryMedium, Lock, LockOpen, PlugZap, Unplug } from 'lucide-react';
import type { ReactNode } from 'react';
import { Alert } from '../../ui/Alert';
import { Grid } from '../../ui/Grid';
import { StatCard } from '../../ui/StatCard';

export function TelemetryCards({ vehicle }: { vehicle: FleetVehicle }): ReactNode {
  const { reportedAt, batteryPct, isLocked, isPluggedIn } = vehicle;
  if (!reportedAt)
    return <Alert tone="warning">This motorbike has never reported, so riders cannot reserve it yet.</Alert>;

  return (
    <Grid>
      <StatCard
        label="Battery"
        value={`${batteryPct}%`}
        icon={BatteryMedium}
        tone={batteryPct < MIN_RESERVABLE_BATTERY_PCT ? 'error' : 'success'}
      />
      {isPluggedIn ? (
        <StatCard label="Charger" value="Plugged in" icon={PlugZap} />
      ) : (
        <StatCard label="Charger" value="Unplugged" icon={Unplug} tone="warning" />
      )}
      {isLocked ? (
        <StatCard label="Lock" value="Locked" icon={Lock} />
      ) : (
        <StatCard label="Lock" value="Unlocked" icon={LockOpen} tone="warning" />
      )}
    </Grid>
  );
}
