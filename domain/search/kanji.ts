/** Old and variant forms that labels still use, each followed by the form that a keyboard offers first. */
const OLD_AND_NEW = `龍竜 國国 圀国 萬万 壽寿 澤沢 櫻桜 寶宝 寳宝 濱浜 濵浜 廣広 榮栄 藏蔵 釀醸 醉酔 眞真 髙高 﨑崎 嵜崎 𠮷吉
德徳 惠恵 黑黒 瀧滝 嶋島 嶌島 嶽岳 峯峰 邊辺 邉辺 齋斎 齊斉 龜亀 靍鶴 鷄鶏 鶯鴬 豐豊 禮礼 祿禄 圓円 會会 傳伝 來来 兒児
劍剣 劔剣 剱剣 勳勲 參参 壹壱 貳弐 貮弐 壺壷 學学 實実 將将 巖巌 彌弥 從従 戀恋 戰戦 擧挙 數数 晝昼 曉暁 條条 樂楽 樣様
檜桧 權権 歡歓 歸帰 氣気 淺浅 淸清 溪渓 滿満 瀨瀬 燈灯 燒焼 爲為 獨独 當当 盃杯 眾衆 稻稲 穗穂 竈竃 粹粋 絲糸 經経 綠緑
縣県 總総 繪絵 聲声 與与 舊旧 舩船 舖舗 莊荘 薰薫 藝芸 藥薬 號号 螢蛍 衞衛 觀観 譽誉 讀読 變変 賣売 辯弁 辨弁 鄕郷 錢銭
鐵鉄 關関 險険 隱隠 雙双 靈霊 靑青 靜静 顯顕 餘余 驛駅 髓髄 體体 鹽塩 麥麦 麴麹 黃黄 凜凛 曻昇 亞亜 假仮 佛仏 價価 團団
奧奥 對対 專専 應応 晉晋 步歩 淨浄 溫温 發発 祕秘 邨村 冨富 槇槙 舘館 桝枡 凉涼 瑤瑶 遙遥 堯尭`;

export const MODERN_FORMS = new Map(
  OLD_AND_NEW.split('\n')
    .flatMap((line) => line.split(' '))
    .map((pair) => [pair.slice(0, -1), pair.slice(-1)]),
);
