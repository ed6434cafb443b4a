import { BarrierScene } from '../../../ui/illustrations/BarrierScene';
import { BayScene } from '../../../ui/illustrations/BayScene';
import { CloseTopCaseScene } from '../../../ui/illustrations/CloseTopCaseScene';
import { PlugInScene } from '../../../ui/illustrations/PlugInScene';
import { TicketMachineScene } from '../../../ui/illustrations/TicketMachineScene';

export const RETURN_STEPS = ['ticketMachine', 'barrier', 'bay', 'plugIn', 'topCase'] as const;
export type ReturnStep = (typeof RETURN_STEPS)[number];

export const RETURN_SCENES = {
  ticketMachine: TicketMachineScene,
  barrier: BarrierScene,
  bay: BayScene,
  plugIn: PlugInScene,
  topCase: CloseTopCaseScene,
} as const;
