// Loaded into a child that has an IPC channel, which closes even when the parent is killed outright.
process.channel?.unref();
process.on('disconnect', () => process.kill(process.pid));
