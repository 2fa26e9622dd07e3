/** Invented files, each with the traits of a kind of export. */
export const SAMPLES = {
  fatAsMass: `Date,"Weight (lb)","Fat mass (lb)",Comments
"2026-04-14 18:02:10",181.5,,
"2026-04-14 06:40:00",180.2,41.3,before breakfast
`,
  spelledDates: `\ufeffTime of Measurement,Weight(kg),BMI,Body Fat(%),Muscle Mass(kg),Muscle Mass(%)
"April 14, 2026 9:05:00 PM",70.2,23.1,--,--,--
"April 13, 2026 12:10:00 AM",70.6,23.2,18.5,52.0,73.7
`,
  dateAsHeading: `Time,Weight,Change,Body Fat,
" Apr 14, 2026",
7:10 PM,80.9 kg,0.6 kg,--,
6:55 AM,80.3 kg,0.2 kg,22.4 %,
" Apr 13, 2026",
7:01 AM,80.5 kg,0.0 kg,22.6 %,
`,
  commentedHeader: `#Version:2
#Units:lbs

#date;weight;weight trend;log
2026-04-13T12:00:00+02:00;150.5;151.0;tired, hungry
`,
  severalTables: `Body
Date,Weight,Fat
"2026-04-13","170.4","0"

Activities
Date,Steps,Floors
"2026-04-13","11,250","4"
"2026-04-14","0","0"

Sleep
Start Time,End Time,Minutes Asleep,Minutes Awake
"2026-04-13 11:10PM","2026-04-14 6:50AM","425","35"

Meals of the day
"","Water","16 fl oz"
`,
  family: `Time,Family Members,WEIGHT (kg),BODY FAT %,HEART RATE (bpm),WATER
2026-04-13 07:00:00,Zoë,61.0,0.000000,71.000000,54.000000
2026-04-13 07:05:00,Sam,84.0,21.500000,0.000000,57.000000
2026-04-14 07:00:00,zoë,60.8,26.100000,0.000000,54.200000
`,
  handKept: `Mein Gewicht 2026;;;
;;;
Datum;Gewicht;Bauchumfang;Notiz
01.04.2026;72,4 kg;88 cm;
;;;
Urlaub;keine Waage;;
08.04.2026;71,9 kg;-;"müde; wenig Schlaf"
Mittel;72,15 kg;;
`,
  oneValuePerRow: `date,time of day,category,amount,notes
13th Apr 2026,21:30,Mood,4,
13th Apr 2026,,Sleep,7:15,
13th Apr 2026,all day,Factors,,walk
`,
};
