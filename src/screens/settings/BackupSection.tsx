const BackupSection = (): null => null;

export default BackupSection;
