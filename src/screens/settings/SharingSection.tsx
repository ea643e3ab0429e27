const SharingSection = (): null => null;

export default SharingSection;
