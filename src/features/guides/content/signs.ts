/** `reading` is Hepburn romanization. A sign's `id` is a key under `guides.signs.meanings`. */
export const SIGN_GROUPS = [
  {
    id: 'entrance',
    signs: [
      { id: 'men', text: '男', reading: 'otoko' },
      { id: 'women', text: '女', reading: 'onna' },
      { id: 'hotWater', text: 'ゆ・湯', reading: 'yu' },
      { id: 'reception', text: '受付', reading: 'uketsuke' },
      { id: 'dayUse', text: '日帰り\n入浴', reading: 'higaeri nyūyoku' },
      { id: 'changingRoom', text: '脱衣所', reading: 'datsuijo' },
      { id: 'closingDay', text: '定休日', reading: 'teikyūbi' },
    ],
  },
  {
    id: 'baths',
    signs: [
      { id: 'mainBath', text: '大浴場', reading: 'daiyokujō' },
      { id: 'openAirBath', text: '露天風呂', reading: 'rotenburo' },
      { id: 'privateBath', text: '貸切風呂', reading: 'kashikiriburo' },
      { id: 'coldBath', text: '水風呂', reading: 'mizuburo' },
      { id: 'electricBath', text: '電気風呂', reading: 'denkiburo' },
      { id: 'sauna', text: 'サウナ', reading: 'sauna' },
      { id: 'rinsingWater', text: 'かけ湯', reading: 'kakeyu' },
    ],
  },
  {
    id: 'notices',
    signs: [
      { id: 'noTattoos', text: '入れ墨\nタトゥー\nお断り', reading: 'irezumi, tatū okotowari' },
      { id: 'noShoes', text: '土足厳禁', reading: 'dosoku genkin' },
      { id: 'noPhotography', text: '撮影禁止', reading: 'satsuei kinshi' },
      { id: 'veryHot', text: '高温注意', reading: 'kōon chūi' },
      { id: 'notDrinkable', text: '飲用不可', reading: 'in’yō fuka' },
      { id: 'cleaning', text: '清掃中', reading: 'seisōchū' },
    ],
  },
] as const;

export type Sign = (typeof SIGN_GROUPS)[number]['signs'][number];
