import sampleRegion from "../../../server/dev/sample_region/places.json";

/** The named places of the sample region. */
export const PLACES = sampleRegion.places;
