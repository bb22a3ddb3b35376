import type { Command } from 'commander';
import type { AdminCommand, CreateAction } from './adminContext';
import { addAssignment, removeAssignment } from './deviceAssignment';
import { showDevices } from './deviceListing';
import { removeDevice } from './deviceRemoval';

function loadOnUse<Args extends unknown[]>(
  loadCommand: () => Promise<AdminCommand<Args>>,
): AdminCommand<Args> {
  return async (...args) => (await loadCommand())(...args);
}

// The camera drivers and the QR encoder are slow to load, and most commands use none.
const addDevice = loadOnUse(async () => (await import('./deviceSetup')).addDevice);
const changeDevice = loadOnUse(async () => (await import('./deviceSetup')).changeDevice);
const checkDevice = loadOnUse(async () => (await import('./deviceCheck')).checkDevice);
const writeDeviceLabel = loadOnUse(async () => (await import('./deviceLabel')).writeDeviceLabel);

function addSetupOptions(command: Command): Command {
  return command
    .option('--name <N>', 'the name that users see')
    .option('--channel <C>', 'the channel on a hub or recorder, counted from 0')
    .option('--rtsp-port <P>', 'the RTSP port, if it is not the one that the camera names')
    .option(
      '--api-url <URL>',
      "the address of a Reolink device's HTTP API, if its port is forwarded",
    );
}

export function addDeviceCommands(program: Command, createAction: CreateAction): void {
  const device = program
    .command('device')
    .description("manage cameras; ID is a device's id, its first 8 characters, or its name");

  addSetupOptions(device.command('add <URL>'))
    .description('add the ONVIF camera at a host or URL, and ask for its password')
    .requiredOption('--username <U>', "the camera's ONVIF user")
    .option('--allow-same-serial', 'add it although another camera reports the same serial number')
    .action(createAction(addDevice));

  device.command('list').description('list the devices').action(createAction(showDevices));

  device
    .command('check <ID>')
    .description('diagnose a camera, and store what it now supports')
    .action(createAction(checkDevice));

  device
    .command('label <ID>')
    .description('write a printable label with the pairing QR')
    .option('--output <FILE>', 'the SVG file to write')
    .option('--renew', 'make a new code, which voids the old one')
    .action(createAction(writeDeviceLabel));

  addSetupOptions(device.command('set <ID>'))
    .description('change the address, login, time zone, recording or relays')
    .option('--url <URL>', "the camera's host or URL")
    .option('--username <U>', "the camera's ONVIF user; asks for the password")
    .option('--password', 'ask for a new camera password')
    .option('--time-zone <ZONE>', 'the IANA time zone of its working hours')
    .option('--recording', 'record it through MediaMTX')
    .option('--no-recording', 'stop recording it')
    .option('--siren-relay <TOKEN>', 'the relay that is the siren, or "none"')
    .option('--light-relay <TOKEN>', 'the relay that is the white light, or "none"')
    .action(createAction(changeDevice));

  device
    .command('remove <ID>')
    .description('erase a device with all its presets and history')
    .option('--yes', 'do not ask')
    .action(createAction(removeDevice));

  device
    .command('assign <ID> [NAME]')
    .usage('ID NAME | --all NAME')
    .description('give a user a device, with all its history')
    .option('--all', 'give the user every device')
    .action(createAction(addAssignment));

  device
    .command('unassign <ID> <NAME>')
    .description('take a device away from a user')
    .action(createAction(removeAssignment));
}
